import { type InferType, object } from 'yup';

import { strings } from '../../i18n/en';
import { createTextSchema } from '../../utils/textSchema';

export const MAX_TITLE_LENGTH = 60;
export const MAX_BODY_LENGTH = 200;

const text = strings.organizer.news;

export const newsSchema = object({
  title: createTextSchema(MAX_TITLE_LENGTH).required(text.titleRequired),
  body: createTextSchema(MAX_BODY_LENGTH).required(text.bodyRequired),
});

export type NewsDraft = InferType<typeof newsSchema>;
