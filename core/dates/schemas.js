import { z } from 'zod';

export const dateSchema = z.iso.date();

export const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

export const instantSchema = z.iso.datetime();
