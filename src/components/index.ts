// The kit that every screen is made of.
export * from './basics/Avatar';
export * from './basics/Flags';
export * from './basics/Icon';
export * from './basics/ProgressBar';
export * from './basics/ProgressRing';
export * from './basics/Tag';
export * from './basics/Text';

export * from './controls/Button';
export * from './controls/Checkbox';
export * from './controls/Chips';
export * from './controls/ContactLink';
export * from './controls/FloatingAction';
export * from './controls/IconButton';
export * from './controls/SearchField';
export * from './controls/SelectionBar';
export * from './controls/SwipeToAct';
export * from './controls/SwitchRow';
export * from './controls/Touchable';

export * from './feedback/CrashBoundary';
export * from './feedback/EmptyState';
export * from './feedback/Loaded';
export * from './feedback/Loading';
export * from './feedback/Notice';

export * from './forms/ChoiceField';
export { Field } from './forms/Field';
export * from './forms/FormSheet';
export * from './forms/Input';
export * from './forms/MomentField';
export * from './forms/SearchableField';
export * from './forms/SubmitButton';
export * from './forms/TextField';
export * from './forms/use-form';

export * from './layout/Card';
export * from './layout/Header';
export * from './layout/List';
export * from './layout/ListRow';
export * from './layout/Screen';
export * from './layout/ScrollPage';
export * from './layout/SectionHeading';
export * from './layout/Stack';
export * from './layout/window-width';

export * from './overlays/dialogs';
export * from './overlays/MenuSheet';
export * from './overlays/OverlayHost';
export * from './overlays/PickerSheet';
export * from './overlays/Sheet';
export * from './overlays/toasts';
