import type { ReactElement } from 'react';

import { useIsOnline } from '../store/connectivityStore';
import { shareExport, useExportStore } from '../store/exportStore';
import { SettingsRow } from './SettingsRow';

export function ExportDataRow(): ReactElement {
  const isOnline = useIsOnline();
  const isExporting = useExportStore((state) => state.isExporting);
  return (
    <SettingsRow
      icon="download-outline"
      label="Download my data"
      isBusy={isExporting}
      isDisabled={!isOnline}
      onPress={() => void shareExport()}
    />
  );
}
