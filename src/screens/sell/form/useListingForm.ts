import {useState} from 'react';
import {
  useForm,
  type FieldErrors,
  type ResolverResult,
  type UseFormReturn,
} from 'react-hook-form';
import {toApiFailure} from '../../../api/ApiFailure';
import {showToast} from '../../../components/showToast';
import {getIndiaYear} from '../../../domain/indiaCalendar';
import type {
  ListingContent,
  ListingFieldName,
  ListingFormStep,
  ListingFormValues,
} from '../../../domain/listingForm/ListingFormValues';
import {
  LISTING_LIMITS,
  parseListingForm,
} from '../../../domain/listingForm/parseListingForm';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {
  usePhotoSelection,
  type PhotoSelection,
} from '../photos/usePhotoSelection';
import {usePhotoUploads, type PhotoUploads} from '../photos/usePhotoUploads';
import {toFormErrors} from './toFormErrors';

const PHOTO_STEP_FIELDS: ListingFieldName[] = ['photos', 'description'];

type SendListing = (content: ListingContent) => Promise<unknown>;

interface ListingFormOptions {
  initialValues: ListingFormValues;
  initialStep: ListingFormStep;
  photoDirectory: string;
}

interface FormPosition {
  step: ListingFormStep;
  /** The field to scroll to. */
  invalidField?: ListingFieldName;
}

export interface ListingFormController {
  form: UseFormReturn<ListingFormValues>;
  selection: PhotoSelection;
  uploads: PhotoUploads;
  position: FormPosition;
  showStep(step: ListingFormStep): void;
  /** Calls `onValid` if the steps so far are valid, and otherwise shows the first error. */
  validateSteps(onValid: () => unknown): Promise<unknown>;
  isSubmitting: boolean;
  /** Uploads the photos, then calls `sendListing`. Resolves to false after showing a failure. */
  submitListing(sendListing: SendListing): Promise<boolean>;
}

/** The state and actions of the two-step form that creates or edits a listing. */
export function useListingForm({
  initialValues,
  initialStep,
  photoDirectory,
}: ListingFormOptions): ListingFormController {
  const getErrorMessage = useErrorMessage();
  const [position, setPosition] = useState<FormPosition>({step: initialStep});
  const [isSubmitting, setIsSubmitting] = useState(false);
  const form = useForm<ListingFormValues>({
    defaultValues: initialValues,
    mode: 'onTouched',
    resolver: values => validateValues(values, position.step),
  });
  const selection = usePhotoSelection(form, photoDirectory);
  const uploads = usePhotoUploads(form);

  function showField(name: ListingFieldName): void {
    const step = PHOTO_STEP_FIELDS.includes(name) ? 'photos' : 'details';
    setPosition({step, invalidField: name});
  }

  function showFirstError(errors: FieldErrors<ListingFormValues>): void {
    const [name] = Object.keys(errors) as ListingFieldName[];
    if (name) {
      showField(name);
    }
  }

  function showFailure(error: unknown): void {
    const formErrors = toFormErrors(toApiFailure(error));
    formErrors.forEach(({name, type}) => form.setError(name, {type}));
    if (formErrors[0]) {
      showField(formErrors[0].name);
    }
    showToast('error', getErrorMessage(error));
  }

  async function uploadAndSend(sendListing: SendListing): Promise<boolean> {
    const {content} = parseListingForm(form.getValues(), getIndiaYear());
    const photoUrls = await uploads.uploadAllPhotos();
    if (!content || !photoUrls) {
      showField('photos');
      return false;
    }
    await sendListing({...content, photoUrls});
    return true;
  }

  async function submitListing(sendListing: SendListing): Promise<boolean> {
    setIsSubmitting(true);
    try {
      return await uploadAndSend(sendListing).catch(error => {
        if (!isExpiredUploadFailure(error)) {
          throw error;
        }
        uploads.invalidateUploads();
        return uploadAndSend(sendListing);
      });
    } catch (error) {
      showFailure(error);
      return false;
    } finally {
      setIsSubmitting(false);
    }
  }

  return {
    form,
    selection,
    uploads,
    position,
    showStep: step => setPosition({step}),
    validateSteps: onValid => form.handleSubmit(onValid, showFirstError)(),
    isSubmitting,
    submitListing,
  };
}

function validateValues(
  values: ListingFormValues,
  step: ListingFormStep,
): ResolverResult<ListingFormValues> {
  const {invalidFields} = parseListingForm(values, getIndiaYear());
  const hasTooFewPhotos =
    step === 'photos' &&
    values.photos.length < LISTING_LIMITS.photoUrls.minItems;
  const names = hasTooFewPhotos ? [...invalidFields, 'photos'] : invalidFields;
  if (names.length === 0) {
    return {values, errors: {}};
  }
  const entries = names.map(name => [name, {type: 'invalid'}]);
  return {values: {}, errors: Object.fromEntries(entries)};
}

/** The server deletes an upload that no listing has used within a day. */
function isExpiredUploadFailure(error: unknown): boolean {
  return toApiFailure(error).fieldErrors?.photoUrls?.errorCode === 'NOT_FOUND';
}
