import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { getSamplePhotoUrl, loadPhoto } from './photoFiles.js';
import { SystemSheet } from './SystemSheet.jsx';

const SAMPLE_URIS = Array.from({ length: 8 }, (_, index) =>
  getSamplePhotoUrl(index),
);

const GallerySheet = ({ limit, onClose }) => {
  const [selectedUris, setSelectedUris] = useState([]);

  const handleToggle = uri =>
    setSelectedUris(uris =>
      uris.includes(uri) ? uris.filter(other => other !== uri) : [...uris, uri],
    );

  const handleFiles = ({ target }) =>
    onClose([...target.files].slice(0, limit).map(URL.createObjectURL));

  return (
    <SystemSheet
      title={limit === 1 ? 'Select a photo' : `Select up to ${limit} photos`}
      confirmLabel="Add"
      canConfirm={selectedUris.length > 0}
      onConfirm={() => onClose(selectedUris)}
      onCancel={() => onClose([])}
    >
      <div className="photo-choices">
        {SAMPLE_URIS.map((uri, index) => (
          <label key={uri}>
            <img src={uri} alt={`Sample ${index + 1}`} />
            <input
              type="checkbox"
              checked={selectedUris.includes(uri)}
              disabled={
                selectedUris.length >= limit && !selectedUris.includes(uri)
              }
              onChange={() => handleToggle(uri)}
            />
          </label>
        ))}
      </div>
      <label>
        Or from this computer
        <input
          type="file"
          accept="image/*"
          multiple={limit > 1}
          onChange={handleFiles}
        />
      </label>
    </SystemSheet>
  );
};

async function selectPhotoUris(limit) {
  const root = createRoot(document.createElement('div'));
  const uris = await new Promise(resolve =>
    root.render(<GallerySheet limit={limit} onClose={resolve} />),
  );
  root.unmount();
  return uris;
}

export const createGallery = device => ({
  async pickPhotos({ limit }) {
    if (!device.getState().permissions.gallery) {
      return { status: 'denied', photos: [] };
    }
    const uris = await selectPhotoUris(limit);
    if (uris.length === 0) {
      return { status: 'cancelled', photos: [] };
    }
    try {
      return {
        status: 'picked',
        photos: await Promise.all(uris.map(loadPhoto)),
      };
    } catch {
      return { status: 'failed', photos: [] };
    }
  },
});
