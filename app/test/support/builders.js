export const TEST_START_TIME = new Date('2027-03-10T10:00:00Z');
export const MY_ID = '00000000-0000-4000-8000-00000000a001';

let idCount = 0;

export const buildId = () => {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
};

export const buildCity = overrides => ({
  id: '2867714',
  name: 'Munich',
  region: 'Bavaria',
  country: 'DE',
  countryName: 'Germany',
  timezone: 'Europe/Berlin',
  ...overrides,
});

export const VIENNA = buildCity({
  id: '2761369',
  name: 'Vienna',
  region: 'Vienna',
  country: 'AT',
  countryName: 'Austria',
  timezone: 'Europe/Vienna',
});

export const buildPhoto = ({ id = buildId(), ...overrides } = {}) => ({
  id,
  url: `https://amikina.test/photos/${id}/full?signature=a`,
  cardUrl: `https://amikina.test/photos/${id}/card?signature=a`,
  thumbnailUrl: `https://amikina.test/photos/${id}/thumbnail?signature=a`,
  width: 1200,
  height: 1600,
  ...overrides,
});

export const buildMe = ({
  perks,
  photos = [buildPhoto()],
  ...overrides
} = {}) => ({
  id: MY_ID,
  status: 'active',
  firstName: 'Lena',
  birthDate: '1997-03-15',
  age: 29,
  cityId: buildCity().id,
  city: buildCity(),
  travelCityId: null,
  travelCity: null,
  radiusKm: 25,
  minAge: null,
  maxAge: null,
  interests: ['hiking', 'coffee', 'books'],
  isMum: false,
  bio: 'New in town and always up for a walk.',
  photos,
  photoUrls: photos.map(photo => photo.url),
  email: 'lena@example.com',
  phone: null,
  entitlements: [],
  perks: {
    showAds: true,
    hasUnlimitedCheers: false,
    seesCheerSenders: false,
    canChooseRadius: false,
    ...perks,
  },
  storeAccountToken: '00000000-0000-4000-8000-00000000b001',
  suspensionReason: null,
  createdAt: '2027-01-05T09:00:00.000Z',
  ...overrides,
});
