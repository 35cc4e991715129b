/** `columns` maps each heading to a function that renders a row's cell. */
export const Table = ({ label, columns, rows }) => (
  <div
    className="card table-card"
    role="region"
    aria-label={label}
    tabIndex={0}
  >
    <table>
      <thead>
        <tr>
          {Object.keys(columns).map(heading => (
            <th key={heading} scope="col">
              {heading}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map(row => (
          <tr key={row.id}>
            {Object.entries(columns).map(([heading, renderCell]) => (
              <td key={heading}>{renderCell(row)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  </div>
);
