import { type InferType, object, string } from 'yup';

import { strings } from '../../i18n/en';
import { countCharacters } from '../../utils/text';

export const MAX_TITLE_LENGTH = 60;
export const MAX_BODY_LENGTH = 200;

const text = strings.organizer.news;

function buildRequiredText(maxLength: number, requiredMessage: string) {
  return string()
    .trim()
    .required(requiredMessage)
    .test('length', text.tooLong(maxLength), (value) => countCharacters(value) <= maxLength);
}

export const newsSchema = object({
  title: buildRequiredText(MAX_TITLE_LENGTH, text.titleRequired),
  body: buildRequiredText(MAX_BODY_LENGTH, text.bodyRequired),
});

export type NewsDraft = InferType<typeof newsSchema>;
