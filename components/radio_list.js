import Icon from './icon';
import ListRow from './list_row';
import ListSection from './list_section';

/**
 * `label` is the group's accessible name. Each of `options` is
 * `{ value, label, detail?, description?, iconName?, isDisabled? }`.
 */
export default function RadioList({ label, options, value, onChange }) {
    return (
        <ListSection role="radiogroup" aria-label={label}>
            {options.map((option) => {
                const isSelected = option.value === value;
                const ringColor = option.isDisabled ? 'border' : 'textMuted';
                return (
                    <ListRow
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        label={option.label}
                        value={option.detail}
                        description={option.description}
                        iconName={option.iconName}
                        isDisabled={option.isDisabled}
                        onPress={() => onChange(option.value)}
                        accessory={
                            <Icon
                                name={isSelected ? 'check-circle' : 'circle-outline'}
                                color={isSelected ? 'accent' : ringColor}
                            />
                        }
                    />
                );
            })}
        </ListSection>
    );
}
