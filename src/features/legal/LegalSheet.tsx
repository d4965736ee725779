import {useTranslation} from 'react-i18next';
import {settingsApi} from '../../api/settingsApi';
import {Sheet} from '../../components/Sheet';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {LegalDocument, type LegalDocumentName} from './LegalDocument';

interface LegalSheetProps {
  documentName: LegalDocumentName;
  onClose: () => void;
}

/** Shows a document over another sheet, which would cover the Legal screen. */
export function LegalSheet({documentName, onClose}: LegalSheetProps) {
  const {t} = useTranslation();
  const query = useCachedQuery(settingsApi.endpoints.getSettings, undefined);
  return (
    <Sheet
      isOpen
      isFullHeight
      title={t(`account.legal.${documentName}`)}
      onClose={onClose}>
      <LegalDocument documentName={documentName} query={query} />
    </Sheet>
  );
}
