export const formatCount = (count, singular, plural) =>
  `${count} ${count === 1 ? singular : plural}`;

export const formatCityDetails = city =>
  [city.region !== city.name && city.region, city.countryName]
    .filter(Boolean)
    .join(', ');
