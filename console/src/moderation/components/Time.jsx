const FORMAT_OPTIONS = { dateStyle: 'medium', timeStyle: 'short' };

export const Time = ({ value }) => (
  <time dateTime={value}>
    {new Date(value).toLocaleString('en-GB', FORMAT_OPTIONS)}
  </time>
);
