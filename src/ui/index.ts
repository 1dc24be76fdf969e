export { Abreast } from './Abreast';
export { ActionBar } from './ActionBar';
export { Badge } from './Badge';
export { Button, IconButton, type Action } from './Button';
export { Card, Group, SectionHeading } from './Card';
export { Chip, Chips } from './Chip';
export { Fact } from './Fact';
export { ChoiceField } from './fields/ChoiceField';
export { DateField, DateTimeField } from './fields/DateField';
export { Field, type FieldProps } from './fields/Field';
export { SearchField } from './fields/SearchField';
export { SelectField } from './fields/SelectField';
export { Stepper } from './fields/Stepper';
export { CountField, MoneyField, PercentField, TextField } from './fields/TextField';
export { CheckRow, SwitchRow } from './fields/toggles';
export { rules, type Rule } from './forms/rules';
export { useForm, type Binding, type Form } from './forms/useForm';
export { Icon, IconTile, type IconName } from './Icon';
export { LargeTextProvider, useLargeText } from './largeText';
export { Column, Inline, useIsWide } from './layout';
export { List, Scroll } from './List';
export { memoControl } from './memoControl';
export { Notice } from './Notice';
export { ActionSheet, afterDismissal, Menu } from './overlays/Menu';
export { useClearedToast, useConfirm, useToast } from './overlays/messages';
export { OptionPicker, type Option } from './overlays/OptionPicker';
export { Sheet } from './overlays/Sheet';
export { stylePer, useEdge, useFill } from './paint';
export { ProgressBar } from './ProgressBar';
export { Row } from './Row';
export { Segments } from './Segments';
export { Empty, Failed, Loading } from './states';
export { Text } from './Text';
export {
  contentColumn,
  fixedColors,
  placeTints,
  radii,
  sizes,
  space,
  textGrowth,
  tones,
  typeScale,
  useColors,
  type Tint,
  type Tone,
} from './theme';
export { Touchable } from './Touchable';
