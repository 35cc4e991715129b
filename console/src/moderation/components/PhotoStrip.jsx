export const PhotoStrip = ({ photos, label }) =>
  photos.length > 0 && (
    <ul className="photo-strip">
      {photos.map((photo, index) => (
        <li key={photo.id}>
          <a href={photo.url} target="_blank" rel="noreferrer">
            <img
              src={photo.cardUrl}
              alt={`${label} ${index + 1}, opens at full size`}
              loading="lazy"
            />
          </a>
        </li>
      ))}
    </ul>
  );
