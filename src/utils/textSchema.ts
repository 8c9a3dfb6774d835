import { string } from 'yup';

import { strings } from '../i18n/en';
import { countCharacters } from './text';

/** Returns a schema for trimmed text of at most `maxLength` code points, as the server counts them. */
export function createTextSchema(maxLength: number) {
  return string()
    .defined()
    .trim()
    .test(
      'maxLength',
      strings.common.tooLong(maxLength),
      (text) => countCharacters(text) <= maxLength,
    );
}
