import {RichTextInput} from 'ra-input-rich-text';
import {required} from 'react-admin';
import {colors} from '../../theme';
import {articleExtensions} from './articleExtensions';
import {ArticleToolbar} from './ArticleToolbar';

// RichTextInput recreates the editor whenever this object changes.
const editorOptions = {
  extensions: articleExtensions,
  editorProps: {
    attributes: {
      role: 'textbox',
      'aria-label': 'Text',
      'aria-multiline': 'true',
    },
  },
};

export function ArticleBodyInput() {
  return (
    <RichTextInput
      source="bodyHtml"
      label="Text"
      validate={required()}
      editorOptions={editorOptions}
      toolbar={<ArticleToolbar />}
      sx={styles}
    />
  );
}

const styles = {
  '& .RaRichTextInput-editorContent .ProseMirror': {
    minHeight: 380,
    px: 2,
    overflowX: 'auto',
    fontSize: 15,
    lineHeight: 1.65,
    '&, &:hover, &:focus': {bgcolor: 'white'},
    '& figure': {mx: 0},
    '& img': {display: 'block', width: '100%', borderRadius: 1},
    '& caption': {mb: 0.5, fontSize: 13, color: 'text.secondary'},
    '& figcaption': {mt: 0.5, fontSize: 13, color: 'text.secondary'},
    '& figcaption:has(> .ProseMirror-trailingBreak:only-child)::before': {
      content: '"Add a caption"',
      float: 'left',
      height: 0,
    },
    '& blockquote': {mx: 0, pl: 2, borderLeft: `3px solid ${colors.yellow}`},
    '& table': {width: '100%', my: 2, borderCollapse: 'collapse'},
    '& th, & td': {
      p: 1,
      border: `1px solid ${colors.border}`,
      textAlign: 'left',
    },
    '& th, & .selectedCell': {bgcolor: colors.page},
  },
};
