import {
  type KeyboardEvent,
  type ReactNode,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react'
import { END_SLACK } from './theme/metrics'
import type { TranscriptProps } from './transcript'
import { useDrawnCount } from './use-drawn-count'

/** A row's place goes by its lower edge, as a day heading may come and go at its top. */
type Anchor = { row: HTMLElement; offset: number }

function bottomOf(row: HTMLElement): number {
  return row.offsetTop + row.offsetHeight
}

function firstVisibleRow(box: HTMLElement, list: HTMLElement): Anchor | undefined {
  const rows = [...list.children] as HTMLElement[]
  const row = rows.find((one) => bottomOf(one) > box.scrollTop) ?? rows.at(-1)
  return row && { row, offset: bottomOf(row) - box.scrollTop }
}

function moveByArrow(event: KeyboardEvent): void {
  const row = (event.target as Element).closest('li')
  const siblings = { ArrowUp: row?.previousElementSibling, ArrowDown: row?.nextElementSibling }
  const next = siblings[event.key as keyof typeof siblings]?.querySelector('button')
  // Keys pressed in a row's sheet arrive here too, through its portal.
  if (!next || !event.currentTarget.contains(next)) return
  event.preventDefault()
  next.focus()
}

export function Transcript<Item>({
  items,
  keyOf,
  renderItem,
  ref,
  ...props
}: TranscriptProps<Item>): ReactNode {
  const box = useRef<HTMLDivElement>(null)
  const list = useRef<HTMLUListElement>(null)
  const isAtEnd = useRef(props.startIndex === undefined)
  const anchor = useRef<Anchor>(undefined)
  const isWhole = useRef(false)
  // At first, rows are drawn from the newest up and the header last. Earlier pages come whole,
  // or there would be too little above the reader's place to hold it still.
  const fromStart = items.length - (isWhole.current ? 0 : (props.startIndex ?? items.length))
  const first = items.length - useDrawnCount(items.map(keyOf).reverse(), fromStart)

  function notePlace(): void {
    if (!box.current?.clientHeight || !list.current) return
    const { scrollHeight, scrollTop, clientHeight } = box.current
    isAtEnd.current = scrollHeight - scrollTop - clientHeight < END_SLACK
    anchor.current = firstVisibleRow(box.current, list.current)
    props.onEndVisible(isAtEnd.current)
  }

  // Browsers' own scroll anchoring is off at the very top, which is where older rows arrive.
  function keepPlace(): void {
    if (!box.current) return
    if (isAtEnd.current) box.current.scrollTop = box.current.scrollHeight
    else if (anchor.current?.row.isConnected) {
      box.current.scrollTop = bottomOf(anchor.current.row) - anchor.current.offset
    }
    notePlace()
  }

  useImperativeHandle(ref, () => ({
    scrollToEnd: () => {
      isAtEnd.current = true
      keepPlace()
    },
  }))

  useLayoutEffect(() => {
    const start = list.current?.children[(props.startIndex ?? -1) - first]
    if (start instanceof HTMLElement) anchor.current = { row: start, offset: start.offsetHeight }
    const observer = new ResizeObserver(keepPlace)
    for (const part of [box.current, box.current?.firstElementChild]) {
      if (part) observer.observe(part)
    }
    return () => observer.disconnect()
  }, [])
  useLayoutEffect(keepPlace, [items, first])
  useLayoutEffect(() => {
    isWhole.current = first === 0
  }, [first])

  return (
    <div ref={box} onScroll={notePlace} style={boxStyle}>
      <div style={{ marginTop: 'auto' }}>
        {first === 0 && props.header}
        <ul ref={list} aria-label={props.label} onKeyDown={moveByArrow} style={listStyle}>
          {items.slice(first).map((item, index) => (
            <li key={keyOf(item)}>{renderItem(item, first + index)}</li>
          ))}
        </ul>
        {props.footer}
      </div>
    </div>
  )
}

const boxStyle = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  flex: '1 1 0',
  overflowY: 'auto',
  overflowAnchor: 'none',
} as const

const listStyle = { listStyle: 'none', margin: 0, padding: 0 }
