import { reportIssuesAsCodes } from '@saathi/core/api/field-errors'
import { z } from 'zod'

// Imported before any schema is built: zod would try `eval`, which the web's content policy forbids.
z.config({ jitless: true })
reportIssuesAsCodes()
