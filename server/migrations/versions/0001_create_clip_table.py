"""Create the clip table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "clip",
        sa.Column("audio_key", sa.String(), primary_key=True),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("voice_name", sa.String()),
        sa.Column("mp3", sa.LargeBinary()),
        sa.Column("timings", postgresql.JSONB()),
        sa.Column("is_aligned", sa.Boolean()),
        sa.CheckConstraint(
            "num_nulls(voice_name, mp3, timings, is_aligned) IN (0, 4)",
            name="clip_rendering_is_complete",
        ),
    )


def downgrade() -> None:
    op.drop_table("clip")
