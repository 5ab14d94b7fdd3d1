import { type ReactNode, useRef, useState } from 'react';
import type { Action } from './Button';
import { ListGroup } from './Card';
import { ConfirmSheet } from './ConfirmSheet';
import { ListRow } from './ListRow';
import { Sheet, type SheetStateProps } from './Sheet';

export type SheetAction = Action & {
  description?: string;
  isDestructive?: boolean;
  /** Asked in a ConfirmSheet before `onPress` runs. */
  confirmation?: { title: string; message: string; cancelLabel?: string };
};

type ActionSheetProps = SheetStateProps & {
  title: string;
  /** A false entry is skipped, for `condition && action`. */
  actions: (SheetAction | false)[];
};

/** A menu. The chosen action runs after the sheet has closed, so it can open another sheet. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactNode {
  const selectedAction = useRef<SheetAction | null>(null);
  const [unconfirmedAction, setUnconfirmedAction] = useState<SheetAction | null>(null);

  const selectAction = (action: SheetAction): void => {
    selectedAction.current = action;
    sheet.onClose();
  };
  const runSelectedAction = (): void => {
    const action = selectedAction.current;
    selectedAction.current = null;
    if (action?.confirmation) {
      setUnconfirmedAction(action);
    } else {
      action?.onPress();
    }
  };

  return (
    <>
      <Sheet {...sheet} onHidden={runSelectedAction}>
        <ListGroup>
          {actions
            .filter(action => action !== false)
            .map(action => (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                titleColor={action.isDestructive ? 'danger' : 'text'}
                trailing={false}
                onPress={() => selectAction(action)}
              />
            ))}
        </ListGroup>
      </Sheet>
      <ConfirmSheet
        isOpen={unconfirmedAction !== null}
        onClose={() => setUnconfirmedAction(null)}
        title={unconfirmedAction?.confirmation?.title ?? ''}
        message={unconfirmedAction?.confirmation?.message ?? ''}
        confirmLabel={unconfirmedAction?.label ?? ''}
        cancelLabel={unconfirmedAction?.confirmation?.cancelLabel}
        isDestructive={unconfirmedAction?.isDestructive ?? false}
        onConfirm={() => unconfirmedAction?.onPress()}
      />
    </>
  );
}
