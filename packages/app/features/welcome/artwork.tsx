import { YStack } from '@saathi/ui/stacks'
import { useColors } from '@saathi/ui/use-colors'
import { useIsCramped } from '@saathi/ui/use-text-scale'
import type { ReactNode } from 'react'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

const WIDTH = 320
const HEIGHT = 260

/** Three friends in conversation: one uses a wheelchair, one waves, one has a white cane. */
export function Artwork(): ReactNode {
  const { cyan, lime, onAccent: deep } = useColors()
  const isCramped = useIsCramped()
  return (
    <YStack
      aria-hidden
      alignSelf='center'
      width='100%'
      maxWidth={isCramped ? 170 : 400}
      aspectRatio={WIDTH / HEIGHT}
    >
      <Svg width='100%' height='100%' viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d='M0 160a160 160 0 0 1 320 0v76a24 24 0 0 1-24 24H24a24 24 0 0 1-24-24z'
          fill={deep}
        />
        <Circle cx={160} cy={160} r={126} fill={cyan} opacity={0.07} />
        <Rect x={26} y={234} width={268} height={4} rx={2} fill={cyan} opacity={0.3} />

        <Path
          d='M84 46h44a14 14 0 0 1 14 14v6a14 14 0 0 1-14 14h-30l-14 13V80a14 14 0 0 1-14-14v-6a14 14 0 0 1 14-14z'
          fill={lime}
        />
        <G fill={deep}>
          <Circle cx={92} cy={63} r={4} />
          <Circle cx={106} cy={63} r={4} />
          <Circle cx={120} cy={63} r={4} />
        </G>
        <Path
          d='M198 34h28a14 14 0 0 1 14 14v8a14 14 0 0 1-8 13v14l-14-13h-20a14 14 0 0 1-14-14v-8a14 14 0 0 1 14-14z'
          fill={cyan}
        />
        <Path
          d='M201 50a12 12 0 0 0 22 0'
          stroke={deep}
          strokeWidth={5}
          strokeLinecap='round'
          fill='none'
        />

        <G fill='none' strokeWidth={11} strokeLinecap='round' strokeLinejoin='round'>
          <G stroke={lime}>
            <Circle cx={72} cy={124} r={13} fill={lime} stroke='none' />
            <Path d='M70 151v34' strokeWidth={19} />
            <Path d='M72 190h32l10 32h8M72 152l26 10 22-16' />
            <Path d='M50 178a30 30 0 1 0 44 35' strokeWidth={6} />
          </G>
          <G stroke='#FFF'>
            <Circle cx={164} cy={104} r={13} fill='#FFF' stroke='none' />
            <Path d='M164 134v38' strokeWidth={23} />
            <Path d='M158 176l-5 52M170 176l6 52M160 130l-24 6-8-24M169 130l19 22 14 4' />
          </G>
          <G stroke={cyan}>
            <Circle cx={232} cy={108} r={13} fill={cyan} stroke='none' />
            <Path d='M232 138v36' strokeWidth={22} />
            <Path d='M227 178l-9 50M238 178l8 50M228 134l-12 18-12 4M237 134l12 20 12 12' />
            <Path d='M262 164l28 67' stroke='#FFF' strokeWidth={3.5} />
          </G>
        </G>
      </Svg>
    </YStack>
  )
}
