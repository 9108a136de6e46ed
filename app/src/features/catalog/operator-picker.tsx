import type { Operator } from '@pos/contract/schemas/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { FieldMessage } from '../../ui/text-field';
import { RADIUS, SPACE, useColors, useHasLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Monogram } from './monogram';

interface Props {
  label: string;
  operators: Operator[];
  selectedId: string | undefined;
  onSelect: (operator: Operator) => void;
  error?: string;
}

/** With more operators than this, a search box narrows them down to as many tiles. */
const MAX_TILE_COUNT = 8;
/** Too long for a quarter of a narrow screen. */
const LONG_WORD = /\S{10}/;

export function OperatorPicker({ label, operators, selectedId, onSelect, error }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const needsWideTiles = useHasLargeText() || operators.some(({ name }) => LONG_WORD.test(name));
  const columnCount = Math.min(operators.length, needsWideTiles ? 2 : 4);
  const [search, setSearch] = useState('');
  const matches = operators
    .filter(({ name }) => foldText(name).includes(foldText(search)))
    .slice(0, MAX_TILE_COUNT);
  const shownOperators = operators.filter(
    (operator) => matches.includes(operator) || operator.id === selectedId,
  );

  const tiles = shownOperators.map((operator) => {
    const isSelected = operator.id === selectedId;
    const selectionStyle = isSelected
      ? { borderColor: colors.brand, backgroundColor: colors.brandSurface }
      : { borderColor: colors.divider };
    return (
      <View key={operator.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
        <Touchable
          role="radio"
          aria-checked={isSelected}
          onPress={() => onSelect(operator)}
          style={[styles.tile, selectionStyle]}
        >
          <Monogram name={operator.name} size={36} />
          <Text variant="caption" color={isSelected ? 'brand' : 'text'} isCentered>
            {operator.name}
          </Text>
        </Touchable>
      </View>
    );
  });

  return (
    <View style={styles.picker}>
      {operators.length > MAX_TILE_COUNT && (
        <SearchField
          label={t('sell.searchOperators', { total: operators.length })}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {tiles}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

function foldText(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: RADIUS.field,
  },
});
