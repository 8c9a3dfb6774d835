import { array, boolean, object, string, type InferType } from 'yup';

import { strings } from '../../i18n/en';
import { countCharacters } from '../../utils/text';
import { createTextSchema } from '../../utils/textSchema';

export const MAX_TEXT_LENGTH = 60;
export const MAX_INTEREST_COUNT = 10;
const MIN_NAME_LENGTH = 2;
const MAX_INTEREST_LENGTH = 30;
const MAX_LINK_LENGTH = 200;
/** An optional http or https scheme, a host that holds a dot, then an optional port and path. */
const LINK_PATTERN = /^(https?:\/\/)?[^\s/:@?#]+\.[^\s/:@?#.]+(:\d+)?([/?#]\S*)?$/i;

const text = strings.profileForm;

const collapseWhitespace = (value: string) => value.trim().replace(/\s+/g, ' ');

function createLineSchema(maxLength: number) {
  return createTextSchema(maxLength).transform(collapseWhitespace);
}

export function includesInterest(interests: string[], interest: string): boolean {
  return interests.some((candidate) => candidate.toLowerCase() === interest.toLowerCase());
}

/** Returns `interests` unchanged when `typedText` is blank or already present in any case. */
export function appendInterest(interests: string[], typedText: string): string[] {
  const interest = collapseWhitespace(typedText);
  return interest === '' || includesInterest(interests, interest)
    ? interests
    : [...interests, interest];
}

export const profileSchema = object({
  name: createLineSchema(MAX_TEXT_LENGTH)
    .required(text.nameRequired)
    .test(
      'minLength',
      text.tooShort(MIN_NAME_LENGTH),
      (name) => name === '' || countCharacters(name) >= MIN_NAME_LENGTH,
    ),
  role: createLineSchema(MAX_TEXT_LENGTH),
  company: createLineSchema(MAX_TEXT_LENGTH),
  interests: array(string().defined()).defined(),
  // Text that is still in the interest input; saving adds it to `interests`.
  typedInterest: createLineSchema(MAX_INTEREST_LENGTH).test(
    'maxCount',
    text.tooManyInterests(MAX_INTEREST_COUNT),
    (typedInterest, { parent }) =>
      appendInterest(parent.interests, typedInterest).length <= MAX_INTEREST_COUNT,
  ),
  linkUrl: createLineSchema(MAX_LINK_LENGTH).matches(LINK_PATTERN, {
    message: text.linkInvalid,
    excludeEmptyString: true,
  }),
  hiddenFromLists: boolean().defined(),
});

export type ProfileValues = InferType<typeof profileSchema>;
