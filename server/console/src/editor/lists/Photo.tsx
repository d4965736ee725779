import ImageIcon from '@mui/icons-material/Image';
import {Avatar} from '@mui/material';

interface PhotoProps {
  url: string | null;
  width: number | '100%';
  alt?: string;
}

/** A 16:10 thumbnail, or a placeholder if there is no photo or it fails to load. */
export function Photo({url, width, alt = ''}: PhotoProps) {
  return (
    <Avatar
      variant="rounded"
      src={url ? `${url}?width=480` : undefined}
      alt={alt}
      sx={{
        width,
        height: 'auto',
        aspectRatio: '16 / 10',
        bgcolor: 'divider',
        color: 'text.secondary',
      }}>
      <ImageIcon />
    </Avatar>
  );
}
