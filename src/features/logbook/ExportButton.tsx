import { useApp } from '../../hooks/useApp';
import { useVoyage } from '../../hooks/useVoyage';
import { handOverTexts } from '../../i18n/logbookWords';
import { momentText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { csvOf } from '../../lib/log/csv';
import { gpxOf } from '../../lib/log/gpx';
import type { Log } from '../../lib/log/log';
import { fileName } from '../../lib/transfer/fileName';
import type { Voyage } from '../../lib/voyage/voyage';
import { Button } from '../../ui/Button';
import { Caption } from '../../ui/Caption';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { presentSheet } from '../../ui/sheets';

const FORMATS = ['gpx', 'csv'] as const;
type Format = (typeof FORMATS)[number];

function fileOf(format: Format, log: Log, { name, timeZone }: Voyage) {
  if (format === 'csv') return { name: fileName(name, 'csv'), mimeType: 'text/csv', text: csvOf(log, timeZone) };
  const text = gpxOf(log, {
    title: name,
    nameOf: ({ at }) => momentText(at, timeZone),
    describe: (entry) =>
      [t(`logbook.kind.${entry.kind}`), ...handOverTexts(entry), entry.note].filter(Boolean).join('\n'),
  });
  return { name: fileName(name, 'gpx'), mimeType: 'application/gpx+xml', text };
}

export function ExportButton() {
  const { logbook, services } = useApp();
  const { voyage } = useVoyage();

  async function share(format: Format) {
    try {
      const { log, damaged } = await logbook.read(voyage.id);
      await services.files.share(fileOf(format, log, voyage));
      if (damaged) services.toaster.show('caution', t('logbook.export.partial'));
    } catch (error) {
      services.crashes.report(error);
      services.toaster.show('danger', t('logbook.export.failed'));
    }
  }

  const choose = () =>
    presentSheet((close) => (
      <Sheet title={t('logbook.export.title')}>
        {FORMATS.map((format) => (
          <Column key={format} gap="xs">
            <Button look="secondary" label={t(`logbook.export.${format}`)} onPress={() => share(format).then(close)} />
            <Caption center>{t(`logbook.export.${format}Hint`)}</Caption>
          </Column>
        ))}
      </Sheet>
    ));

  return <IconButton icon="ios-share" label={t('logbook.export.title')} onPress={choose} />;
}
