import { SALE_STATUSES, SALE_TYPES } from '@pos/contract/sale-rules';
import type { Period } from '@pos/contract/schemas/reports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services';
import { BottomSheet, OptionList } from '../../ui/bottom-sheet';
import { Chip, HorizontalScroller } from '../../ui/chip';
import { CalendarIcon } from '../../ui/icons';
import { LinkRow } from '../../ui/rows';
import { useFormatters } from '../access/account';
import type { HistoryFilter } from '../sales/queries';
import { DATE_PRESETS, findPreset, getPresetRange } from './date-ranges';

interface Props {
  filter: HistoryFilter;
  onChange: (change: HistoryFilter) => void;
}

export function FilterChips({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const { today, formatPeriod } = useFormatters();
  const period = { from: filter.from ?? today, to: filter.to ?? today };

  return (
    <HorizontalScroller>
      <FilterChip
        title={t('history.date')}
        options={DATE_PRESETS}
        selected={findPreset(filter, today)}
        customLabel={formatPeriod(period)}
        getLabel={(preset) => t(`history.datePresets.${preset}`)}
        onSelect={(preset) => onChange(getPresetRange(preset, today))}
      >
        <CalendarRows period={period} isSet={!!filter.from} onChange={onChange} />
      </FilterChip>
      <FilterChip
        title={t('history.type')}
        options={['all', ...SALE_TYPES]}
        selected={filter.type ?? 'all'}
        getLabel={(type) => (type === 'all' ? t('history.allTypes') : t(`sale.types.${type}`))}
        onSelect={(type) => onChange({ type: type === 'all' ? undefined : type })}
      />
      <FilterChip
        title={t('history.status')}
        options={['all', ...SALE_STATUSES]}
        selected={filter.status ?? 'all'}
        getLabel={(status) =>
          status === 'all' ? t('history.allStatuses') : t(`sale.statuses.${status}`)
        }
        onSelect={(status) => onChange({ status: status === 'all' ? undefined : status })}
      />
    </HorizontalScroller>
  );
}

interface FilterChipProps<Value> {
  title: string;
  options: readonly Value[];
  selected: Value | undefined;
  /** Shown when none of the options is selected. */
  customLabel?: string;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  children?: ReactNode;
}

function FilterChip<const Value extends string>({
  title,
  options,
  selected,
  customLabel = title,
  getLabel,
  onSelect,
  children,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const isActive = selected !== 'all';
  const activeLabel = selected ? getLabel(selected) : customLabel;

  function selectOption(value: Value) {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <Chip
        kind="menu"
        label={isActive ? activeLabel : title}
        isSelected={isActive}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <OptionList
            options={options}
            selected={selected}
            getLabel={getLabel}
            onSelect={selectOption}
          />
          {children}
        </BottomSheet>
      )}
    </>
  );
}

interface CalendarRowsProps {
  period: Period;
  isSet: boolean;
  onChange: (period: Period) => void;
}

function CalendarRows({ period, isSet, onChange }: CalendarRowsProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { today, formatDate } = useFormatters();

  async function pickBound(bound: keyof Period) {
    const date = await device.pickDate({ initial: period[bound], max: today });
    if (!date) return;
    const newPeriod: Period = { ...period, [bound]: date };
    onChange(newPeriod.from <= newPeriod.to ? newPeriod : { from: date, to: date });
  }

  return (
    <View>
      {(['from', 'to'] as const).map((bound) => (
        <LinkRow
          key={bound}
          icon={CalendarIcon}
          label={t(`history.${bound}`)}
          value={isSet ? formatDate(period[bound]) : undefined}
          onPress={() => pickBound(bound)}
        />
      ))}
    </View>
  );
}
