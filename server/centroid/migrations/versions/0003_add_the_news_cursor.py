"""Add the news cursor. Existing posts have reached every member, which null stands for."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("news_posts", sa.Column("next_recipient_id", sa.Uuid(), nullable=True))
