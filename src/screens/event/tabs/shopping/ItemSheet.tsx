import {
  amountAsTyped,
  matchesSearch,
  matchKey,
  newShoppingItemSchema,
  typedAmountField,
  typedAmountOrZeroField,
  type ShoppingItem,
} from '@bunting/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  Chip,
  ChoiceField,
  choicesOf,
  FormSheet,
  Pair,
  Row,
  Stack,
  TextField,
  useForm,
  type Form,
} from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { usePeople } from '../../../../services/members.service';
import { useKnownStores, useShoppingChanges } from '../../../../services/shopping.service';
import { useNewId } from '../../../../utils/use-new-id';

const SUGGESTIONS_SHOWN = 4;

const itemFormSchema = newShoppingItemSchema
  .pick({ name: true, store: true, quantity: true, buyerId: true })
  .extend({ estCostCents: typedAmountOrZeroField, actualCostCents: typedAmountField.optional() });
type ItemFormValues = z.input<typeof itemFormSchema>;

const BLANK = { name: '', store: '', quantity: '', buyerId: null, estCostCents: 0, actualCostCents: null };

function formValuesOf(item: ShoppingItem | undefined): ItemFormValues {
  const { name, store, quantity, buyerId, estCostCents, actualCostCents } = item ?? BLANK;
  return {
    name,
    store,
    quantity,
    buyerId,
    estCostCents: estCostCents === 0 ? '' : amountAsTyped(estCostCents),
    ...(actualCostCents !== null && { actualCostCents: amountAsTyped(actualCostCents) }),
  };
}

interface StoreFieldProps {
  form: Form<ItemFormValues>;
}

function StoreField({ form }: StoreFieldProps): ReactNode {
  const typed = useWatch({ control: form.control, name: 'store' }) ?? '';
  const suggestions = (useKnownStores().data ?? [])
    .filter((store) => matchesSearch(typed, [store]) && matchKey(store) !== matchKey(typed))
    .slice(0, SUGGESTIONS_SHOWN);
  return (
    <Stack>
      <TextField form={form} name="store" label="Store" kind="name" />
      <Row wrap>
        {suggestions.map((store) => (
          <Chip
            key={store}
            label={store}
            onPress={() => form.setValue('store', store, { shouldDirty: true })}
          />
        ))}
      </Row>
    </Stack>
  );
}

interface ItemSheetProps {
  eventId: string;
  /** Missing for a new one. */
  item?: ShoppingItem;
  onClose: () => void;
}

export function ItemSheet({ eventId, item, onClose }: ItemSheetProps): ReactNode {
  const id = useNewId();
  const { currency } = useBoard().org;
  const people = usePeople();
  const { add, update, remove } = useShoppingChanges(eventId);
  const form = useForm({
    schema: itemFormSchema,
    startingValues: formValuesOf(item),
    save: (values, changes) =>
      (item ? update({ id: item.id, changes }) : add({ ...values, id })).then(onClose),
  });
  const removal = item && {
    label: 'Delete item',
    title: 'Delete this item?',
    message: `"${item.name}" will leave the shopping list.${item.bought ? ' Its expense stays in the budget.' : ''}`,
    run: () => remove(item.id),
  };

  return (
    <FormSheet
      form={form}
      title={item ? 'Edit item' : 'New item'}
      submitLabel={item ? 'Save' : 'Add item'}
      removal={removal}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="What to buy" submits />
      <Pair>
        <TextField form={form} name="quantity" label="Quantity" placeholder="3 packs" />
        <TextField
          form={form}
          name="estCostCents"
          label={`Estimate (${currency})`}
          hint="For all of it."
          kind="amount"
        />
      </Pair>
      {item?.bought && (
        <TextField
          form={form}
          name="actualCostCents"
          label={`Actual cost (${currency})`}
          hint="Its expense in the budget changes too."
          kind="amount"
        />
      )}
      <StoreField form={form} />
      <ChoiceField form={form} name="buyerId" label="Buyer" choices={choicesOf(people.current, 'Nobody')} />
    </FormSheet>
  );
}
