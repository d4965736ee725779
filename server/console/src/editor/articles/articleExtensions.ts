import {TableKit} from '@tiptap/extension-table';
import StarterKit from '@tiptap/starter-kit';
import {Figure} from './Figure';

/** Limited to markup that the server's sanitizer keeps. */
export const articleExtensions = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    heading: {levels: [2, 3, 4]},
    link: {openOnClick: false},
    // It would store an empty paragraph after a final list or table.
    trailingNode: false,
  }),
  TableKit,
  Figure,
];
