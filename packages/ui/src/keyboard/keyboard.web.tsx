import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import type { FormScrollProps, InsetProps } from './keyboard'

// A browser makes room for its keyboard by itself.

export function AboveKeyboard({ children }: InsetProps): ReactNode {
  return children
}

export function FormScroll({ bottomOffset: _, ...props }: FormScrollProps): ReactNode {
  return <ScrollView {...props} />
}

export const OnKeyboard = AboveKeyboard
