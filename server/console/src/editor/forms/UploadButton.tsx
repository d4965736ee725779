import UploadIcon from '@mui/icons-material/Upload';
import {Button} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {useNotify} from 'react-admin';

interface UploadButtonProps {
  label: string;
  accept: string;
  multiple?: boolean;
  /** Called for one file at a time, in order. A failure does not stop the rest. */
  onFile(file: File): Promise<unknown>;
}

export function UploadButton({
  label,
  onFile,
  ...inputProps
}: UploadButtonProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const notify = useNotify();
  const {mutate, isPending} = useMutation({
    async mutationFn(files: File[]) {
      for (const file of files) {
        await onFile(file).catch((error: Error) =>
          notify(`${file.name}: ${error.message}`, {type: 'error'}),
        );
      }
    },
  });
  return (
    <>
      <Button
        variant="outlined"
        startIcon={<UploadIcon />}
        loading={isPending}
        loadingPosition="start"
        onClick={() => inputRef.current?.click()}>
        {label}
      </Button>
      <input
        {...inputProps}
        ref={inputRef}
        type="file"
        hidden
        onChange={({target}) => {
          mutate([...(target.files ?? [])]);
          // Lets the same file be chosen again after it was corrected.
          target.value = '';
        }}
      />
    </>
  );
}
