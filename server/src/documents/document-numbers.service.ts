import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import type { NumberRequest } from '../../../shared/contract';
import { documentNumber, placeInSequence } from '../../../shared/documents/numbering';
import type { DocumentKind } from '../../../shared/records/document';
import { lockAccount } from '../account/lock-account';
import { DocumentEntity } from '../sync/entities/document.entity';
import { DocumentNumberEntity } from './entities/document-number.entity';

/** Pushed documents count too: their numbers may have been taken offline, or lost in a restore. */
async function lastPlaceUsed(
  manager: EntityManager,
  sequence: { businessId: string; kind: DocumentKind },
): Promise<number> {
  const lastGiven = await manager.maximum(DocumentNumberEntity, 'place', sequence);
  const pushed = await manager
    .createQueryBuilder(DocumentEntity, 'document')
    .select('document.number', 'number')
    .where(sequence)
    .getRawMany<{ number: string }>();
  return pushed.reduce(
    (last, { number }) => Math.max(last, placeInSequence(number)),
    lastGiven ?? 0,
  );
}

@Injectable()
export class DocumentNumbersService {
  constructor(private readonly manager: EntityManager) {}

  take(businessId: string, { documentId, kind, atLeast }: NumberRequest): Promise<string> {
    return this.manager.transaction(async manager => {
      await lockAccount(manager, businessId);
      const given = await manager.findOneBy(DocumentNumberEntity, { businessId, kind, documentId });
      if (given) return documentNumber(kind, given.place);

      const place = Math.max(atLeast, (await lastPlaceUsed(manager, { businessId, kind })) + 1);
      await manager.insert(DocumentNumberEntity, { businessId, kind, documentId, place });
      return documentNumber(kind, place);
    });
  }
}
