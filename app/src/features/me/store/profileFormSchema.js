import { newProfileSchema } from '@amikina/rules/profile';
import { array, mixed } from 'yup';

/** The profile as its forms hold it: the city and photos are objects, not ids. */
export const profileFormSchema = newProfileSchema
  .pick(['firstName', 'birthDate', 'interests', 'isMum', 'bio'])
  .shape({
    city: mixed().required('Choose your home city.'),
    photos: array().min(1, 'Add at least one photo.'),
  });
