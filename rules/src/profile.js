import { calculateAge, isCalendarDate, MAX_AGE, MIN_AGE } from './age.js';
import {
  defineBoolean,
  defineCalendarDate,
  defineCityId,
  defineEnum,
  defineId,
  defineInteger,
  defineObject,
  defineSet,
  defineText,
} from './fields.js';
import { INTEREST_KEYS } from './interests.js';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from './perks.js';

export const STATUS_PENDING = 'pending_verification';
export const STATUS_ACTIVE = 'active';
export const STATUS_SUSPENDED = 'suspended';
export const STATUS_DELETED = 'deleted';

export const DELETED_MEMBER_NAME = 'Deleted member';

/** Stored with each acceptance. Increment it when the community rules change. */
export const COMMUNITY_RULES_VERSION = 1;

export const MAX_FIRST_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 500;
export const MAX_INTEREST_COUNT = 10;
export const MAX_PROFILE_PHOTO_COUNT = 6;

const FIRST_NAME_MESSAGE = 'Enter your first name.';
const PHOTO_MESSAGE = 'Add at least one photo.';

const defineAgeTest = (name, message, isAllowedAge) => ({
  name,
  message,
  test: (birthDate, { options }) =>
    !isCalendarDate(birthDate) ||
    isAllowedAge(calculateAge(birthDate, options.context.now)),
});

const defineConfirmation = message =>
  defineBoolean(message).required(message).isTrue(message);

const profileFields = {
  firstName: defineText({ maxLength: MAX_FIRST_NAME_LENGTH }).notOneOf(
    [''],
    FIRST_NAME_MESSAGE,
  ),
  birthDate: defineCalendarDate()
    .test(
      defineAgeTest(
        'minAge',
        `You must be ${MIN_AGE} or older to join Amikina.`,
        age => age >= MIN_AGE,
      ),
    )
    .test(
      defineAgeTest(
        'maxAge',
        'Please check the year you were born.',
        age => age <= MAX_AGE,
      ),
    ),
  cityId: defineCityId(),
  interests: defineSet(
    defineEnum(INTEREST_KEYS, 'Choose interests from the list.').defined(),
  ).max(MAX_INTEREST_COUNT, `Choose up to ${MAX_INTEREST_COUNT} interests.`),
  isMum: defineBoolean(),
  bio: defineText({ maxLength: MAX_BIO_LENGTH, isMultiline: true }),
  photoIds: defineSet(defineId().defined())
    .min(1, PHOTO_MESSAGE)
    .max(
      MAX_PROFILE_PHOTO_COUNT,
      `Add up to ${MAX_PROFILE_PHOTO_COUNT} photos.`,
    ),
};

/** The body of POST /me. Validate it with the yup context `{ now: Date }`. */
export const newProfileSchema = defineObject({
  firstName: profileFields.firstName.required(FIRST_NAME_MESSAGE),
  birthDate: profileFields.birthDate.required('Choose your date of birth.'),
  cityId: profileFields.cityId.required('Choose your home city.'),
  interests: profileFields.interests.default([]),
  isMum: profileFields.isMum.default(false),
  bio: profileFields.bio.default(''),
  photoIds: profileFields.photoIds.required(PHOTO_MESSAGE),
  confirmsWoman: defineConfirmation('Please confirm that you are a woman.'),
  acceptsRules: defineConfirmation('Please accept the community rules.'),
});

/** The body of PATCH /me. Validate it with the yup context `{ now: Date }`. */
export const profileChangesSchema = defineObject({
  ...profileFields,
  travelCityId: defineCityId().nullable(),
  radiusKm: defineInteger({ min: MIN_RADIUS_KM, max: MAX_RADIUS_KM }),
  minAge: defineInteger({ min: MIN_AGE, max: MAX_AGE }).nullable(),
  maxAge: defineInteger({ min: MIN_AGE, max: MAX_AGE }).nullable(),
});
