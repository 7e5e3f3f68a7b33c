import { type ReactNode, useEffect, useRef } from 'react'

/** Silent: `playCall` plays the sound. */
export function StreamView({ stream, isOwn }: { stream: MediaStream; isOwn: boolean }): ReactNode {
  const video = useRef<HTMLVideoElement>(null)
  useEffect(() => {
    if (video.current) video.current.srcObject = stream
  }, [stream])

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        transform: isOwn ? 'scaleX(-1)' : undefined,
      }}
    />
  )
}
