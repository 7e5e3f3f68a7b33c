import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { Icon } from './icon'
import type { Tone } from './text'
import { useColors } from './theme/use-colors'
import { useReducedMotion } from './use-reduced-motion'

export function Spinner({ tone = 'accent' }: { tone?: Tone }): ReactNode {
  const colors = useColors()
  if (useReducedMotion()) return <Icon icon={Hourglass} tone={tone} />
  return <ActivityIndicator aria-hidden color={colors[tone]} />
}
