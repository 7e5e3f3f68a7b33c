import { Image } from 'expo-image'
import UserRound from 'lucide-react-native/icons/user-round'
import { type ReactNode, useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import type { IconSource } from './icon'
import { initialsOf } from './initials'
import { hasDevanagari } from './language'
import { useSpokenLanguage } from './spoken-language'
import { fontFamilyFor } from './theme/fonts'
import { useColors } from './theme/use-colors'
import { webProps } from './web-props'

type AvatarProps = {
  name: string
  uri?: string | null
  /** Stands in for the initials: a group, or someone who is gone. */
  icon?: IconSource
  size?: number
  /** What the photo shows. Without it a screen reader skips the avatar. */
  description?: string | null
}

export function Avatar({ name, uri, icon, size = 56, description }: AvatarProps): ReactNode {
  const colors = useColors()
  const language = useSpokenLanguage(description ?? '')
  const [brokenUri, setBrokenUri] = useState<string>()
  const initials = icon ? '' : initialsOf(name)
  const Glyph = icon ?? UserRound
  const nameFill = name.length % 2 === 0 ? colors.cyan : colors.lime
  const readerProps = description
    ? ({ accessible: true, role: 'img', 'aria-label': description, ...language } as const)
    : { 'aria-hidden': true }

  return (
    <View
      {...readerProps}
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: initials ? nameFill : colors.raised },
      ]}
    >
      {initials ? (
        <Text
          aria-hidden
          allowFontScaling={false}
          style={{
            fontFamily: fontFamilyFor(hasDevanagari(initials), true),
            fontSize: size * 0.36,
            color: colors.onAccent,
            ...webProps({ fontWeight: '700' }),
          }}
        >
          {initials}
        </Text>
      ) : (
        <Glyph size={size * 0.45} color={colors.muted} />
      )}
      {uri && uri !== brokenUri ? (
        <Image
          accessibilityLabel=''
          source={{ uri }}
          recyclingKey={uri}
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: 999, overflow: 'hidden' },
})
