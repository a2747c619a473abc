import { z } from 'zod';

import { applicationStatusEnum } from '../models/applications.js';
import { attendanceMarkEnum } from '../models/attendance.js';
import { categoryEnum, clubFormatEnum, coachRoleEnum } from '../models/clubs.js';
import { chargeStatusEnum, chargeTypeEnum, paymentMethodEnum } from '../models/finance.js';
import { groupTypeEnum, priceUnitEnum } from '../models/groups.js';
import { lessonStatusEnum, payModeEnum } from '../models/lessons.js';
import { billingModeEnum, membershipStatusEnum } from '../models/memberships.js';
import { sessionStatusEnum } from '../models/sessions.js';
import { languageEnum, userRoleEnum } from '../models/users.js';

export const applicationStatusSchema = z
  .enum(applicationStatusEnum.enumValues)
  .meta({ id: 'ApplicationStatus' });
export const attendanceMarkSchema = z
  .enum(attendanceMarkEnum.enumValues)
  .meta({ id: 'AttendanceMark' });
export const billingModeSchema = z.enum(billingModeEnum.enumValues).meta({ id: 'BillingMode' });
export const categorySchema = z.enum(categoryEnum.enumValues).meta({ id: 'Category' });
export const chargeStatusSchema = z.enum(chargeStatusEnum.enumValues).meta({ id: 'ChargeStatus' });
export const chargeTypeSchema = z.enum(chargeTypeEnum.enumValues).meta({ id: 'ChargeType' });
export const clubFormatSchema = z.enum(clubFormatEnum.enumValues).meta({ id: 'ClubFormat' });
export const coachRoleSchema = z.enum(coachRoleEnum.enumValues).meta({ id: 'CoachRole' });
export const groupTypeSchema = z.enum(groupTypeEnum.enumValues).meta({ id: 'GroupType' });
export const languageSchema = z.enum(languageEnum.enumValues).meta({ id: 'Language' });
export const lessonStatusSchema = z.enum(lessonStatusEnum.enumValues).meta({ id: 'LessonStatus' });
export const membershipStatusSchema = z
  .enum(membershipStatusEnum.enumValues)
  .meta({ id: 'MembershipStatus' });
export const payModeSchema = z.enum(payModeEnum.enumValues).meta({ id: 'PayMode' });
export const paymentMethodSchema = z
  .enum(paymentMethodEnum.enumValues)
  .meta({ id: 'PaymentMethod' });
export const priceUnitSchema = z.enum(priceUnitEnum.enumValues).meta({ id: 'PriceUnit' });
export const sessionStatusSchema = z
  .enum(sessionStatusEnum.enumValues)
  .meta({ id: 'SessionStatus' });
export const userRoleSchema = z.enum(userRoleEnum.enumValues).meta({ id: 'UserRole' });
