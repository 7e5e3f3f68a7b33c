import type { ComponentProps } from 'react'
import type { Button } from '../src/button'
import type { Chip } from '../src/chip'
import type { CheckboxGroup, RadioGroup } from '../src/choice-group'
import type { ChoiceRow } from '../src/choice-row'
import type { Field } from '../src/field'
import type { IconButton } from '../src/icon-button'
import type { Input } from '../src/input'
import type { Row } from '../src/row'
import type { SwitchRow } from '../src/switch-row'
import type { Touchable } from '../src/touchable'

type Control =
  | typeof Button
  | typeof CheckboxGroup
  | typeof Chip
  | typeof ChoiceRow
  | typeof Field
  | typeof IconButton
  | typeof Input
  | typeof RadioGroup
  | typeof Row
  | typeof SwitchRow
  | typeof Touchable

type Labelled<Props extends { label: string }> = Props

/** The type check fails here if any control stops requiring a label. */
export type EveryControl = Labelled<ComponentProps<Control>>
