import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MarkdownInline } from './MarkdownInline';
import { useStyles } from './markdownStyles';

export function Markdown({ source }: { source: string }) {
  const tokens = useMemo(() => lexer(source, { gfm: true, breaks: true }), [source]);
  return <Blocks tokens={tokens} />;
}

function Blocks({ tokens }: { tokens: Token[] }) {
  const styles = useStyles();
  return (
    <View style={styles.blocks}>
      {tokens.map((token, index) => (
        <Block key={index} token={token as MarkedToken} />
      ))}
    </View>
  );
}

function Block({ token }: { token: MarkedToken }) {
  const styles = useStyles();
  switch (token.type) {
    case 'heading':
      return (
        <AppText role="heading" variant="rowTitle">
          <MarkdownInline tokens={token.tokens} />
        </AppText>
      );
    case 'paragraph':
    case 'text':
    case 'html':
      return (
        <AppText selectable>
          <MarkdownInline tokens={[token]} />
        </AppText>
      );
    case 'list':
      return <List list={token} />;
    case 'table':
      return <Table table={token} />;
    case 'blockquote':
      return (
        <View style={styles.quote}>
          <Blocks tokens={token.tokens} />
        </View>
      );
    case 'code':
      return (
        <AppText selectable variant="secondary" style={[styles.code, styles.codeBlock]}>
          {token.text}
        </AppText>
      );
    case 'hr':
      return <View style={styles.rule} />;
    default:
      return null;
  }
}

function List({ list }: { list: Tokens.List }) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {list.items.map((item, index) => (
        <View key={index} style={styles.row}>
          <AppText color="textSecondary">
            {list.ordered ? `${Number(list.start) + index}.` : '•'}
          </AppText>
          <View style={styles.cell}>
            <Blocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

function Table({ table }: { table: Tokens.Table }) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {[table.header, ...table.rows].map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((cell, columnIndex) => (
            <AppText
              key={columnIndex}
              variant={cell.header ? 'label' : 'secondary'}
              style={styles.cell}
            >
              <MarkdownInline tokens={cell.tokens} />
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}
