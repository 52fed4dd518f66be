import { Column, Entity, PrimaryColumn, Unique } from 'typeorm';
import type { DocumentKind } from '../../../../shared/records/document';
import { BelongsToAccount } from '../../account/entities/belongs-to-account.decorator';

@Entity('document_numbers')
@Unique(['businessId', 'kind', 'place'])
export class DocumentNumberEntity {
  @PrimaryColumn('uuid') @BelongsToAccount() businessId!: string;
  @PrimaryColumn('text') kind!: DocumentKind;
  @PrimaryColumn('uuid') documentId!: string;
  @Column('integer') place!: number;
}
