"""A generated certificate chain with Apple's extensions, and its OCSP responder."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509 import ocsp

INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
VALIDITY = timedelta(days=1)


@dataclass(frozen=True)
class Signer:
    certificate: x509.Certificate
    key: ec.EllipticCurvePrivateKey


def create_signer(name, ocsp_url, issuer=None, oid=None):
    key = ec.generate_private_key(ec.SECP256R1())
    issuer_key = issuer.key if issuer else key
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    is_authority = oid != LEAF_OID
    key_usage = x509.KeyUsage(True, False, False, False, False, is_authority, False, False, False)
    responder = x509.AccessDescription(x509.OID_OCSP, x509.UniformResourceIdentifier(ocsp_url))
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - VALIDITY)
        .not_valid_after(datetime.now(UTC) + VALIDITY)
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    for extension in [
        x509.SubjectKeyIdentifier.from_public_key(key.public_key()),
        x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
        x509.AuthorityInformationAccess([responder]),
        *([x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")] if oid else []),
    ]:
        builder = builder.add_extension(extension, critical=False)
    return Signer(builder.sign(issuer_key, SHA256()), key)


class FakeAppStore:
    def __init__(self, ocsp_url):
        self.root = create_signer("Root", ocsp_url)
        self.intermediate = create_signer("Intermediate", ocsp_url, self.root, INTERMEDIATE_OID)
        self.leaf = create_signer("Leaf", ocsp_url, self.intermediate, LEAF_OID)
        self.revocation_time = None

    def sign_transaction(self, **overrides):
        claims = {
            "transactionId": "2002",
            "originalTransactionId": "1001",
            "bundleId": "com.example.aroha",
            "productId": "aroha.board.taoist",
            "type": "Non-Consumable",
            "environment": "Production",
            **overrides,
        }
        chain = [
            b64encode(signer.certificate.public_bytes(Encoding.DER)).decode()
            for signer in (self.leaf, self.intermediate, self.root)
        ]
        signing_key = jwt.Key.load(self.leaf.key, "ES256")
        return jwt.encode(claims, signing_key, "ES256", headers={"x5c": chain})

    def build_ocsp_response(self, request):
        serial_number = ocsp.load_der_ocsp_request(request.body).serial_number
        is_leaf = serial_number == self.leaf.certificate.serial_number
        issuer = self.intermediate if is_leaf else self.root
        statuses = ocsp.OCSPCertStatus
        builder = ocsp.OCSPResponseBuilder().add_response(
            cert=(self.leaf if is_leaf else self.intermediate).certificate,
            issuer=issuer.certificate,
            algorithm=SHA256(),
            cert_status=statuses.REVOKED if self.revocation_time else statuses.GOOD,
            this_update=datetime.now(UTC),
            next_update=datetime.now(UTC) + VALIDITY,
            revocation_time=self.revocation_time,
            revocation_reason=None,
        )
        builder = builder.responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
        return 200, builder.sign(issuer.key, SHA256()).public_bytes(Encoding.DER)
