import FormatBoldIcon from '@mui/icons-material/FormatBold';
import FormatItalicIcon from '@mui/icons-material/FormatItalic';
import SubscriptIcon from '@mui/icons-material/Subscript';
import SuperscriptIcon from '@mui/icons-material/Superscript';
import {Stack, TextField, ToggleButton, ToggleButtonGroup} from '@mui/material';
import {useEditorState, type Editor} from '@tiptap/react';
import {
  LinkButtons,
  ListButtons,
  QuoteButtons,
  useTiptapEditor,
} from 'ra-input-rich-text';
import {PHOTO_MIME_TYPES, uploadPhoto} from '../data/uploads';
import {UploadButton} from '../forms/UploadButton';
import {TableMenu} from './TableMenu';

const MARKS = [
  {name: 'bold', label: 'Bold', Icon: FormatBoldIcon},
  {name: 'italic', label: 'Italic', Icon: FormatItalicIcon},
  {name: 'sub', label: 'Subscript', Icon: SubscriptIcon},
  {name: 'sup', label: 'Superscript', Icon: SuperscriptIcon},
];

export function ArticleToolbar() {
  // Null until the editor is ready, although its type says otherwise.
  const editor: Editor | null = useTiptapEditor();
  return editor && <ToolbarControls editor={editor} />;
}

function ToolbarControls({editor}: {editor: Editor}) {
  const selection = useEditorState({
    editor,
    selector: () => ({
      isHeading2: editor.isActive('heading', {level: 2}),
      isHeading3: editor.isActive('heading', {level: 3}),
      activeMarkNames: MARKS.map(mark => mark.name).filter(name =>
        editor.isActive(name),
      ),
      isTable: editor.isActive('table'),
      caption: editor.getAttributes('table').caption,
      isFigure: editor.isActive('figure'),
      altText: editor.getAttributes('figure').alt,
    }),
  });
  const startCommand = () => editor.chain().focus();

  async function insertPhoto(file: File): Promise<void> {
    const {url} = await uploadPhoto(file);
    startCommand()
      .insertContent({type: 'figure', attrs: {src: url}})
      .run();
  }

  return (
    <Stack direction="row" sx={styles}>
      <ToggleButtonGroup size="small">
        <ToggleButton
          value="h2"
          aria-label="Heading"
          selected={selection.isHeading2}
          onClick={() => startCommand().toggleHeading({level: 2}).run()}>
          H2
        </ToggleButton>
        <ToggleButton
          value="h3"
          aria-label="Subheading"
          selected={selection.isHeading3}
          onClick={() => startCommand().toggleHeading({level: 3}).run()}>
          H3
        </ToggleButton>
        {MARKS.map(({name, label, Icon}) => (
          <ToggleButton
            key={name}
            value={name}
            aria-label={label}
            selected={selection.activeMarkNames.includes(name)}
            onClick={() => startCommand().toggleMark(name).run()}>
            <Icon />
          </ToggleButton>
        ))}
      </ToggleButtonGroup>
      <ListButtons size="small" />
      <LinkButtons size="small" />
      <QuoteButtons size="small" />
      <TableMenu editor={editor} />
      <UploadButton
        label="Picture"
        accept={PHOTO_MIME_TYPES}
        onFile={insertPhoto}
      />
      {selection.isTable && (
        <TextField
          label="Table caption"
          value={selection.caption}
          onChange={event =>
            editor.commands.updateAttributes('table', {
              caption: event.target.value,
            })
          }
        />
      )}
      {selection.isFigure && (
        <TextField
          label="Describe the picture for screen readers"
          value={selection.altText}
          onChange={event =>
            editor.commands.updateAttributes('figure', {
              alt: event.target.value,
            })
          }
        />
      )}
    </Stack>
  );
}

const styles = {
  position: 'sticky',
  top: 56,
  zIndex: 2,
  flexWrap: 'wrap',
  gap: 1,
  py: 1,
  bgcolor: 'white',
  '& .MuiToggleButton-root': {width: 36, height: 36},
  '& .MuiToggleButton-root svg': {fontSize: 20},
};
