export { AuditLogScreen as default } from '@/features/compliance/AuditLogScreen';
