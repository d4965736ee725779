import {required, SelectInput, TextInput} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {RowsInput} from '../forms/RowsInput';

export function ColoursInput() {
  const photos: Array<{url: string}> = useWatch({name: 'photos'}) ?? [];
  const photoChoices = photos.map(({url}, index) => ({
    id: url,
    name: index === 0 ? 'Cover' : `Photo ${index + 1}`,
  }));
  return (
    <RowsInput
      source="colours"
      addLabel="Add a colour"
      newRow={{name: '', hex: '#ffffff', photoUrl: null}}
      inline>
      <TextInput
        source="name"
        label="Colour name"
        validate={required()}
        helperText={false}
      />
      <TextInput
        source="hex"
        label="Swatch"
        type="color"
        helperText={false}
        sx={{maxWidth: 110}}
      />
      <SelectInput
        source="photoUrl"
        label="Photo"
        choices={photoChoices}
        emptyText="None"
        helperText={false}
      />
    </RowsInput>
  );
}
