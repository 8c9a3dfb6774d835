import { decode } from 'html-entities';
import type { MarkedToken, Token, Tokens } from 'marked';
import { Text } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useStyles } from './markdownStyles';

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;
const HTML_LINE_BREAK_PATTERN = /<br\s*\/?>/gi;
const HTML_TAG_PATTERN = /<[^>]*>/g;

export function MarkdownInline({ tokens }: { tokens: Token[] }) {
  return tokens.map((token, index) => <Span key={index} token={token as MarkedToken} />);
}

function Span({ token }: { token: MarkedToken }) {
  const styles = useStyles();
  switch (token.type) {
    case 'paragraph':
    case 'text':
    case 'escape':
      return 'tokens' in token && token.tokens ? (
        <MarkdownInline tokens={token.tokens} />
      ) : (
        decode(token.text)
      );
    case 'strong':
    case 'em':
    case 'del':
      return (
        <Text style={styles[token.type]}>
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'codespan':
      return <Text style={styles.code}>{token.text}</Text>;
    case 'link':
      return <Link link={token} />;
    case 'image':
      // Loading the image would disclose the member's IP address to its host, so only its alt text is shown.
      return token.text;
    case 'html':
      return decode(
        token.text.replace(HTML_LINE_BREAK_PATTERN, '\n').replace(HTML_TAG_PATTERN, ''),
      );
    case 'br':
      return '\n';
    default:
      return null;
  }
}

function Link({ link }: { link: Tokens.Link }) {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const label = <MarkdownInline tokens={link.tokens} />;

  if (!OPENABLE_URL_PATTERN.test(link.href)) return label;
  return (
    <Text role="link" onPress={() => openUrl(link.href)} style={styles.link}>
      {label}
    </Text>
  );
}
