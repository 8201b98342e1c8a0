import { formatDate } from '@doughkeep/core/dates';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ListItem } from '@/components/ListSection';
import { Stepper } from '@/components/Stepper';
import { getTint } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { useAssumedYears } from '@/hooks/useAssumedYears';
import { ScreenshotThumbnail } from '../ScreenshotThumbnail';

const MIN_YEAR = 2005;

function getYear(date) {
  return Number(date.slice(0, 4));
}

function formatRange(start, end) {
  return start === end ? `${start}` : `${start} to ${end}`;
}

function ImageYearCard({ image: { documentId, startDate, endDate, canMoveLater }, background }) {
  const shiftImageYear = useAppStore((state) => state.shiftImageYear);
  const year = getYear(endDate);
  const yearText =
    getYear(startDate) === year ? String(year) : `${getYear(startDate)}–${endDate.slice(2, 4)}`;
  const dateRange = formatRange(formatDate(startDate, 'short'), formatDate(endDate, 'short'));

  return (
    <Card background={background}>
      <Row gap={16}>
        <ScreenshotThumbnail requestId={documentId} width={50} />
        <Column flex={1} gap={6}>
          <AppText variant="strong" align="center">
            {dateRange}
          </AppText>
          <Stepper
            label={`the year of ${dateRange}`}
            value={year}
            valueText={yearText}
            min={MIN_YEAR}
            max={canMoveLater ? year + 1 : year}
            buttonBackground="background"
            onChange={(newYear) => shiftImageYear(documentId, newYear - year)}
          />
        </Column>
      </Row>
    </Card>
  );
}

/** Tells which years were assumed for dates that show none, and changes them for a whole screenshot. */
export function AssumedYears() {
  const images = useAssumedYears();
  const [isEditing, setIsEditing] = useState(false);
  if (images.length === 0) return null;

  const years = images.flatMap(({ startDate, endDate }) => [getYear(startDate), getYear(endDate)]);

  function handleClose() {
    setIsEditing(false);
  }

  return (
    <>
      <ListItem
        icon="calendar-outline"
        background="tintPurple"
        title={`We assumed ${formatRange(Math.min(...years), Math.max(...years))}`}
        subtitle="Some dates don’t show a year"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BottomSheet
          title="Which year?"
          footer={<Button label="Done" onPress={handleClose} />}
          onClose={handleClose}
        >
          <AppText color="textMuted">
            We picked the latest year that fits. Screenshots that overlap move together.
          </AppText>
          {images.map((image, imageIndex) => (
            <ImageYearCard key={image.documentId} image={image} background={getTint(imageIndex)} />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
