import {Box} from '@mui/material';
import {
  DateTimeInput,
  RadioButtonGroupInput,
  required,
  TextInput,
} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {limits} from '../../generated/limits';
import {ChoiceInput} from '../forms/ChoiceInput';
import {createValidators} from '../forms/createValidators';
import {PhotoInput} from '../forms/PhotoInput';
import {RecordSelect} from '../forms/RecordSelect';
import {toChoices} from '../forms/toChoices';
import {Section} from '../layout/Section';
import {ArticleBodyInput} from './ArticleBodyInput';
import {ARTICLE_KIND_LABELS, ARTICLE_STATUS_LABELS} from './articleLabels';

export function ArticleInputs() {
  const status = useWatch({name: 'status'});
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: {xs: 'minmax(0, 1fr)', md: 'minmax(0, 1fr) 290px'},
        alignItems: 'start',
        columnGap: 2,
      }}>
      <Section title="Article">
        <TextInput
          source="title"
          validate={createValidators(limits.CreateArticleRequest.title)}
        />
        <ArticleBodyInput />
      </Section>
      <div>
        <Section title="Publication" description="Takes effect when you save.">
          <RadioButtonGroupInput
            source="status"
            label={false}
            choices={toChoices(ARTICLE_STATUS_LABELS)}
            defaultValue="draft"
            row={false}
            helperText={false}
            margin="none"
          />
          {status === 'scheduled' && (
            <DateTimeInput
              source="publishedAt"
              label="Publish at"
              helperText="In this computer’s time zone"
              validate={validateSchedule}
              sx={{mt: 2}}
            />
          )}
        </Section>
        <Section title="Cover photo">
          <PhotoInput
            source="heroUrl"
            noun="cover"
            validate={required('Upload a cover photo')}
          />
        </Section>
        <Section title="Filing">
          <ChoiceInput
            source="kind"
            labels={ARTICLE_KIND_LABELS}
            defaultValue="news"
          />
          <RecordSelect
            source="modelIds"
            label="Related models"
            reference="models"
            multiple
            helperText={false}
          />
        </Section>
      </div>
    </Box>
  );
}

function validateSchedule(time: string | null): string | undefined {
  return time && new Date(time) > new Date()
    ? undefined
    : 'Choose a time in the future';
}
