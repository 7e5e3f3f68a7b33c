import type { ReactNode, Ref } from 'react'
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native'
import { useSpokenLanguage } from './spoken-language'
import { UnseenText } from './unseen-text'
import { webProps } from './web-props'

type SpokenProps = {
  label: string
  children: ReactNode
  style?: StyleProp<ViewStyle>
  contentStyle?: StyleProp<ViewStyle>
  /** The app moves the focus to it. In a browser, a reader follows only to a role with a name. */
  isFocusTarget?: boolean
  ref?: Ref<View>
}

/** Things that cannot be pressed, which a screen reader takes as one stop and one sentence. */
export function Spoken({
  label,
  children,
  style,
  contentStyle,
  isFocusTarget,
  ref,
}: SpokenProps): ReactNode {
  // Browsers ignore a label on an element with no role, so there the sentence is unseen text.
  const isWeb = Platform.OS === 'web'
  return (
    <View
      ref={ref}
      style={style}
      {...(isWeb ? {} : { accessible: true, 'aria-label': label })}
      {...(isFocusTarget && webProps({ role: 'note', 'aria-label': label }))}
      {...useSpokenLanguage(label)}
      {...webProps({ dataSet: { ring: 'inside' } })}
    >
      {isWeb && <UnseenText>{label}</UnseenText>}
      <View aria-hidden style={contentStyle}>
        {children}
      </View>
    </View>
  )
}
