import locked from '@iconify-icons/fluent-emoji-flat/locked';
import openFileFolder from '@iconify-icons/fluent-emoji-flat/open-file-folder';
import { useState } from 'react';
import { Heading } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { NumberedSteps } from '@/components/NumberedSteps';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useServices } from '@/context/ServicesContext';
import { EXPORT_GUIDES } from './exportGuides';

const GUIDE_OPTIONS = EXPORT_GUIDES.map(({ label }, guideIndex) => ({ label, value: guideIndex }));

export function ExportGuide() {
  const { device } = useServices();
  const [guideIndex, setGuideIndex] = useState(0);
  const { label, url, steps, warning } = EXPORT_GUIDES[guideIndex];

  return (
    <>
      <Card background="accent">
        <Row>
          <Column flex={1} gap={8}>
            <Heading variant="title">{'Every order,\nin one go'}</Heading>
            <Badge illustration={locked} label="Never uploaded" />
          </Column>
          <IllustrationDisc source={openFileFolder} size={72} />
        </Row>
      </Card>
      <SegmentedControl options={GUIDE_OPTIONS} value={guideIndex} onChange={setGuideIndex} />
      <NumberedSteps steps={steps} />
      {warning && <Notice tone="warning" message={warning} />}
      {url && (
        <Button
          label={`Request from ${label}`}
          icon="open-outline"
          variant="outline"
          onPress={() => device.openUrl(url)}
        />
      )}
    </>
  );
}
