import { styled, View } from '@tamagui/core'
import './theme/config'
import { COLUMN_WIDTH } from './theme/metrics'

export const YStack = styled(View, { flexDirection: 'column' })

export const XStack = styled(View, { flexDirection: 'row', alignItems: 'center' })

/** Chips or small buttons that flow onto more lines. */
export const Wrap = styled(XStack, { flexWrap: 'wrap', gap: 'xs' })

/** Keeps a wide screen from looking like a stretched phone. */
export const Column = styled(YStack, { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' })

export const Divider = styled(View, { height: 1, backgroundColor: 'divider' })
