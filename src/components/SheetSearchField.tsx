import {useState} from 'react';
import {SearchField} from './SearchField';

interface SheetSearchFieldProps {
  placeholder: string;
  onChangeText: (text: string) => void;
}

/** Holds its own text, because props reach a sheet's portal one render late. */
export function SheetSearchField({
  placeholder,
  onChangeText,
}: SheetSearchFieldProps) {
  const [text, setText] = useState('');
  return (
    <SearchField
      value={text}
      placeholder={placeholder}
      maxLength={100}
      onChangeText={nextText => {
        setText(nextText);
        onChangeText(nextText);
      }}
    />
  );
}
