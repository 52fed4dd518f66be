import { LIMITS } from '../../../../shared/limits';
import { PHOTO_ADVICE, PHOTO_MEGABYTES } from '../../media/photo';
import { type FieldName, isAskedBy, LAST_EVENT_DATE } from '../form/answers';
import { TOO_MANY_PHOTOS } from '../form/photos';
import type { Attempt } from '../form/submission';
import type { Shop } from '../shop';

interface Question {
  name: FieldName;
  label: string;
  hint?: string;
  /** Makes it a text area. */
  rows?: number;
  isRequired?: boolean;
  attributes: Record<string, string | number>;
}

interface Section {
  title: string;
  questions: AnsweredQuestion[];
}

type AnsweredQuestion = Question & { isPhotos: boolean; value?: string; error?: string };

const ABOUT_YOU: Question[] = [
  {
    name: 'name',
    label: 'Your name',
    isRequired: true,
    attributes: { autocomplete: 'name', autocapitalize: 'words' },
  },
  {
    name: 'contact',
    label: 'Email or phone',
    hint: 'Either or both, for your quote.',
    isRequired: true,
    attributes: {
      autocomplete: 'email',
      inputmode: 'email',
      autocapitalize: 'none',
      spellcheck: 'false',
    },
  },
];

const theOccasion = ({ today }: Shop): Question[] => [
  {
    name: 'eventDate',
    label: 'Event date',
    isRequired: true,
    attributes: { type: 'date', min: today, max: LAST_EVENT_DATE },
  },
  { name: 'servings', label: 'Servings', attributes: { placeholder: 'A rough guess is fine' } },
];

const THE_CAKE: Question[] = [
  { name: 'cakeType', label: 'Cake type', attributes: { placeholder: 'Birthday, wedding…' } },
  {
    name: 'flavours',
    label: 'Flavours',
    rows: 1,
    attributes: { placeholder: 'Lemon, chocolate…' },
  },
  {
    name: 'designNotes',
    label: 'Design notes',
    rows: 4,
    attributes: { placeholder: 'Colours, a theme, any words to go on top' },
  },
  {
    name: 'allergies',
    label: 'Allergies or diets',
    rows: 1,
    attributes: { placeholder: 'Nuts, gluten, vegan…' },
  },
  {
    name: 'photos',
    label: 'Reference photos',
    hint: `Up to ${LIMITS.bookingPhotos}, JPEG or PNG, ${PHOTO_MEGABYTES} MB each.`,
    attributes: {
      accept: 'image/jpeg,image/png',
      'data-most-photos': LIMITS.bookingPhotos,
      'data-most-bytes': LIMITS.photoBytes,
      'data-count-advice': TOO_MANY_PHOTOS,
      'data-size-advice': PHOTO_ADVICE.size,
      'data-format-advice': PHOTO_ADVICE.format,
    },
  },
];

/** The questions that this baker asks, with the answers and errors of an attempt at them. */
export function sectionsOf(shop: Shop, attempt?: Attempt): Section[] {
  const answered = ({ name, ...question }: Question): AnsweredQuestion => ({
    ...question,
    name,
    isPhotos: name === 'photos',
    value: name === 'photos' ? undefined : attempt?.answers[name],
    error: attempt?.errors[name],
  });
  return [
    { title: 'About you', questions: ABOUT_YOU },
    { title: 'The occasion', questions: theOccasion(shop) },
    { title: 'The cake', questions: THE_CAKE },
  ]
    .map(({ title, questions }) => ({
      title,
      questions: questions.filter(({ name }) => isAskedBy(shop.business, name)).map(answered),
    }))
    .filter(({ questions }) => questions.length > 0);
}
