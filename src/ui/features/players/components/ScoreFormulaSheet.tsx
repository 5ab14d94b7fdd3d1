import type { ReactNode } from 'react';
import type { Ranking } from '@data/queries/rankings';
import { formatInteger } from '@domain/numbers';
import {
  Banner,
  IconNote,
  ListGroup,
  ListRow,
  Sheet,
  type SheetStateProps,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatOwnRanking } from '../formatters';

function OwnCalculation({ ranking: { me, formula } }: { ranking: Ranking }): ReactNode {
  if (me.score === null || me.ratingAvg === null) {
    return <Banner icon="star-outline" tone="accent" message={formatOwnRanking(me)} />;
  }
  const ownSum = Math.round(me.ratingCount * me.ratingAvg);
  const priorSum = formula.priorRatingCount * formula.priorScore;
  return (
    <ListGroup>
      <ListRow
        title={t('rankings.formula.ownRatings')}
        subtitle={`${me.ratingCount} × ${me.ratingAvg.toFixed(2)}`}
        trailing={<Text variant="heading">{formatInteger(ownSum)}</Text>}
      />
      <ListRow
        title={t('rankings.formula.priorRatings')}
        subtitle={`${formula.priorRatingCount} × ${formula.priorScore.toFixed(2)}`}
        trailing={<Text variant="heading">{`+ ${priorSum}`}</Text>}
      />
      <ListRow
        title={t('rankings.formula.score')}
        subtitle={`${formatInteger(ownSum + priorSum)} ÷ ${me.ratingCount + formula.priorRatingCount}`}
        trailing={
          <Text variant="display" color="accent">
            {me.score.toFixed(2)}
          </Text>
        }
      />
    </ListGroup>
  );
}

export function ScoreFormulaSheet({
  ranking,
  ...sheet
}: SheetStateProps & { ranking: Ranking }): ReactNode {
  return (
    <Sheet
      {...sheet}
      title={t('rankings.formula.title')}
      message={t('rankings.formula.message', ranking.formula)}
    >
      <OwnCalculation ranking={ranking} />
      <IconNote icon="star-outline" message={t('rankings.formula.minimum', ranking.formula)} />
      <IconNote icon="scale-balance" message={t('rankings.formula.ties')} />
      <IconNote icon="clock-outline" message={t('rankings.formula.updates')} />
    </Sheet>
  );
}
