export { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
export { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
export { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular'
export { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold'
