import { screen } from '@testing-library/react-native';

import { Markdown } from '../../../src/screens/EventDetailScreen/Markdown';
import { renderComponent } from '../../../test/render';

const renderMarkdown = (source: string) => renderComponent(<Markdown source={source} />);

test.each([
  ['**Bold**, _italic_ and `code`', 'Bold, italic and code'],
  ['# Agenda', 'Agenda'],
  ['- Bring a laptop', 'Bring a laptop'],
  ['3. Third step', '3.'],
  ['| Time |\n| --- |\n| 18:30 |', '18:30'],
  ['Q&amp;A, 2 \\* 3 < 7', 'Q&A, 2 * 3 < 7'],
  ['<p>Doors <b>open</b></p>', 'Doors open'],
])('%j is rendered as "%s"', async (source, expectedText) => {
  await renderMarkdown(source);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an image is replaced by its alt text and never loaded', async () => {
  await renderMarkdown(
    '![The venue](https://example.com/pixel.png) <img src="https://example.com/a.png">',
  );

  expect(screen.getByText('The venue')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toContain('example.com');
});

test.each([
  ['[Notes](https://example.com/notes)', 'https://example.com/notes'],
  ['See https://example.com/a_b?c=1.', 'https://example.com/a_b?c=1'],
  ['See www.example.com', 'http://www.example.com'],
  ['Write to host@example.com', 'mailto:host@example.com'],
])('the link in %j opens %s', async (source, expectedUrl) => {
  const { user, services } = await renderMarkdown(source);

  await user.press(screen.getByRole('link'));

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a link with another scheme is plain text', async () => {
  await renderMarkdown('[Open](app://m/token)');

  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});
