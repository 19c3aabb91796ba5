import { router } from 'expo-router';
import { type ReactNode, useReducer } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { JobFooter } from '@/components/common/JobFooter';
import { ListRow } from '@/components/common/ListRow';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import type { Rig } from '@/domain/rig/rig';
import {
  DEFAULT_BOOK_OPTIONS,
  getBookRange,
  updateBookOptions,
  type BookOptions,
} from '@/domain/serviceBook/bookOptions';
import { getRangeError } from '@/domain/serviceBook/dateRange';
import { selectServiceHistory } from '@/domain/serviceBook/serviceBook';
import { useGarage } from '@/hooks/useGarage';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/utils/text';
import { BookSummary } from './BookSummary';
import { ContentOptions } from './ContentOptions';
import { PeriodOptions } from './PeriodOptions';
import { useBookSharing } from './useBookSharing';

interface ServiceBookScreenProps {
  rig: Rig;
}

export function ServiceBookScreen({ rig }: ServiceBookScreenProps): ReactNode {
  const [options, dispatchChanges] = useReducer(updateBookOptions, DEFAULT_BOOK_OPTIONS);
  const { job, omittedPhotoCount, shareBook } = useBookSharing(rig.id, options);
  const records = useGarage('serviceEntries', 'receiptPhotos');
  const range = getBookRange(options, useToday());
  const { entries, receipts } = selectServiceHistory(records, rig.id, range);

  function changeOptions(changes: Partial<BookOptions>): void {
    // A running job would share a book with content that the screen now shows as excluded.
    job.cancelJob();
    dispatchChanges(changes);
  }

  return (
    <Screen>
      <ScreenHeader title="Service book" />
      <ScreenScrollView>
        <BookSummary rig={rig} entryCount={entries.length} />
        <PeriodOptions options={options} onChange={changeOptions} />
        <ContentOptions
          rig={rig}
          receiptCount={receipts.length}
          options={options}
          onChange={changeOptions}
        />
        <Section title="Selling this rig?">
          <Card>
            <ListRow
              icon="key-chain-variant"
              title="Hand over to a buyer"
              subtitle="A file that adds this rig, its tasks and its history to the buyer’s Chockbook"
              hasChevron
              onPress={() => router.navigate(`/rigs/${rig.id}/hand-over`)}
            />
          </Card>
        </Section>
      </ScreenScrollView>
      <JobFooter job={job}>
        {omittedPhotoCount > 0 && (
          <Banner
            icon="image-off-outline"
            color="statusDueSoon"
            message={`${formatCount(omittedPhotoCount, 'photo')} couldn’t be included in the book.`}
          />
        )}
        <Button
          label={job.errorMessage ? 'Retry' : 'Share PDF'}
          icon={job.errorMessage ? 'refresh' : 'export-variant'}
          isDisabled={getRangeError(range) !== undefined}
          onPress={shareBook}
        />
      </JobFooter>
    </Screen>
  );
}
