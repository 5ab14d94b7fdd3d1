import { type ReactNode, useState } from 'react';
import {
  Button,
  Card,
  LoadingState,
  Row,
  SectionPlaceholder,
  SegmentedControl,
  SkeletonBlock,
  Text,
  TextButton,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { statsSizes } from '@ui/shared/theme/features/stats';
import {
  type Comparison,
  COMPARISON_KINDS,
  type ComparisonKind,
  type ComparisonState,
} from '../hooks/useComparison';
import { FriendPickerSheet } from './FriendPickerSheet';
import { ProPickerSheet } from './ProPickerSheet';
import { VersusHeader } from './VersusHeader';
import { VersusRows } from './VersusRows';

const KIND_OPTIONS = COMPARISON_KINDS.map(value => ({
  value,
  label: t(`stats.compare.kinds.${value}`),
}));

function ComparisonCard({
  comparison,
  onChoose,
}: {
  comparison: Comparison;
  onChoose(): void;
}): ReactNode {
  const { kind } = comparison;
  return (
    <Card>
      <VersusHeader comparison={comparison} />
      <VersusRows comparison={comparison} />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="secondaryText">
          {t('stats.per90.note')}
        </Text>
        {kind !== 'past' && (
          <TextButton
            label={t(`stats.compare.change.${kind}`)}
            icon="swap-horizontal"
            onPress={onChoose}
          />
        )}
      </Row>
    </Card>
  );
}

function ComparisonContent({
  state,
  onChoose,
}: {
  state: ComparisonState;
  onChoose(): void;
}): ReactNode {
  const { kind, comparison, friendQuery } = state;
  if (comparison) {
    return <ComparisonCard comparison={comparison} onChoose={onChoose} />;
  }
  if (kind === 'past' || (kind === 'friend' && friendQuery.isLoading)) {
    return (
      <LoadingState>
        <SkeletonBlock height={statsSizes.comparisonSkeleton} />
      </LoadingState>
    );
  }
  return (
    <Card>
      {kind === 'friend' && friendQuery.error ? (
        <SectionPlaceholder query={friendQuery} />
      ) : (
        <Text color="secondaryText" align="center">
          {t(`stats.compare.prompts.${kind}`)}
        </Text>
      )}
      <Button label={t(`stats.compare.choose.${kind}`)} variant="secondary" onPress={onChoose} />
    </Card>
  );
}

export function ComparisonSection({ state }: { state: ComparisonState }): ReactNode {
  const [pickerKind, setPickerKind] = useState<ComparisonKind | null>(null);
  const closePicker = (): void => setPickerKind(null);
  const selectKind = (kind: ComparisonKind): void => {
    state.setKind(kind);
    if (!state.hasTarget(kind)) {
      setPickerKind(kind);
    }
  };
  return (
    <>
      <SegmentedControl options={KIND_OPTIONS} value={state.kind} onChange={selectKind} />
      <ComparisonContent state={state} onChoose={() => setPickerKind(state.kind)} />
      <FriendPickerSheet
        isOpen={pickerKind === 'friend'}
        onClose={closePicker}
        onSelect={state.setFriend}
      />
      <ProPickerSheet
        isOpen={pickerKind === 'pro'}
        onClose={closePicker}
        onSelect={state.setProPlayer}
      />
    </>
  );
}
